@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-canvas text-ink antialiased;
    overflow-wrap: anywhere;
    -webkit-tap-highlight-color: transparent;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-ink;
  }
}

@layer components {
  .button {
    @apply inline-flex min-h-11 cursor-pointer items-center justify-center gap-2 rounded-xl bg-control px-4 py-2 text-center text-[15px] font-semibold leading-tight text-ink transition duration-150 hover:opacity-90 active:scale-[0.98] active:opacity-75 disabled:opacity-60;
  }

  .button-primary {
    @apply bg-primary text-on-primary;
  }

  .button-overlay {
    @apply bg-neutral-800 text-white;
  }

  .button > svg {
    @apply size-[18px] shrink-0;
  }

  .bottom-bar {
    @apply fixed inset-x-0 bottom-0 border-t border-line bg-canvas px-5 pb-[max(10px,env(safe-area-inset-bottom))] pt-2.5;
  }

  /* Rows of equal height that fill the width. Nothing is cropped, so a corner watermark always shows. */
  .photo-rows {
    @apply flex flex-wrap gap-1;
    --row: clamp(112px, 15vw, 260px);
  }

  .photo-rows-large {
    --row: clamp(250px, 30vw, 420px);
  }

  /* Large enough to choose by, with a heart on each. */
  .photo-rows-roomy {
    --row: clamp(160px, 19vw, 280px);
  }

  .photo-rows > li {
    position: relative;
    flex: calc(var(--ratio) * 100) 1 calc(var(--ratio) * var(--row));
    max-width: calc(var(--ratio) * var(--row) * 2.4);
  }

  /* Takes up the rest of the last row, which would otherwise stretch. */
  .photo-rows::after {
    content: '';
    flex-grow: 100000;
  }
}
