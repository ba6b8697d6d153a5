import * as z from 'zod';

// zod compiles its checks with eval, which the browser's content security policy forbids.
z.config({ jitless: true });
