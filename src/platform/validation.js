import { z } from 'zod';

// Zod would compile its schemas with `new Function`, which the web's content policy forbids and Hermes runs slowly.
z.config({ jitless: true });
