@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-background font-sans text-detail text-foreground antialiased;
    overflow-wrap: break-word;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }

  [tabindex="-1"]:focus-visible {
    @apply outline-none;
  }

  @media print {
    body {
      @apply bg-white text-black;
    }
  }
}

@layer components {
  .text-link {
    @apply rounded-sm font-semibold text-primary underline-offset-2 hover:underline active:opacity-70;
  }
}
