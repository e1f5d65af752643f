import * as z from "zod";

// Zod would otherwise try to compile its checks with `new Function`, which the web build's content policy forbids.
z.config({ jitless: true });
