import "@homeround/theme/fonts.css";
import "./styles.css";

import logoUrl from "@homeround/theme/assets/logo.svg";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { createBrowserRouter } from "react-router";
import { RouterProvider } from "react-router/dom";

import { routes } from "./routes";

const rootElement = document.getElementById("root");
if (!rootElement) throw new Error('index.html has no element with id "root"');

const router = createBrowserRouter(routes, { basename: import.meta.env.BASE_URL });

createRoot(rootElement).render(
  <StrictMode>
    <link rel="icon" href={logoUrl} />
    <RouterProvider router={router} />
  </StrictMode>,
);
