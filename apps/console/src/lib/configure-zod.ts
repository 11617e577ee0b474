import { z } from "zod";

// By default Zod compiles schemas with `new Function`, which the Content-Security-Policy refuses.
z.config({ jitless: true });
