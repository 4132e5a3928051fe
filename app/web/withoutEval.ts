import { config } from 'zod';

// The content policy forbids eval, which zod would try when the first schema is made. So this is imported first.
config({ jitless: true });
