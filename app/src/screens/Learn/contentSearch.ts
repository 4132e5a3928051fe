// Search and its libraries are large: reach this module only through `import()`.
export { indexContent } from '@protocol/core/search';
