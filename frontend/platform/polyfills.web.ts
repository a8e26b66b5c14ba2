import { config } from 'zod';

// The content security policy forbids the `new Function` that zod would try.
config({ jitless: true });
