import "@testing-library/jest-dom/vitest";

import { cleanup, configure } from "@testing-library/react";
import { afterEach } from "vitest";

// The first test of a file also waits for its lazy page to be transformed.
configure({ asyncUtilTimeout: 30_000 });

// jsdom has no layout, and the day board renders only the rows that fit its height.
Object.defineProperties(HTMLElement.prototype, {
  clientHeight: { value: 640 },
  clientWidth: { value: 1024 },
});

afterEach(cleanup);
