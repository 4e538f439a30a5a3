/* Browser document styles. Metro leaves this file out of the phone bundles. */

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background-color: var(--color-canvas);
  letter-spacing: -0.01em;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

:where(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 1px;
}

header :focus-visible {
  outline-color: var(--color-on-primary);
}

@media (hover: hover) {
  :is(button, [role="tab"], [role="switch"], [role="radio"], [role="checkbox"]):hover {
    filter: brightness(0.96);
  }
}

/* html2canvas finds the text baseline with an inline image; Tailwind's reset makes images blocks. */
body img {
  display: inline-block;
}

/*
 * Inactive screens keep their layout but leave the focus order. Under React Navigation's
 * `display: none`, FlashList measures rows as 0 px, renders all of them and loses its scroll offset.
 */
[aria-hidden="true"]:has(main) {
  display: flex !important;
  visibility: hidden;
}
