export default { createResizedImage: jest.fn(async () => ({ uri: 'file:///cache/small.jpg' })) };
