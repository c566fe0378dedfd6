body:has(> .phone-frame) {
  background: #d9e0e8;
  display: grid;
  margin: 0;
  place-items: center;
}

.phone-frame {
  border: 0;
  border-radius: 36px;
  box-shadow: 0 12px 40px rgb(13 27 42 / 25%);
  height: min(844px, 100vh - 32px);
  width: 390px;
}

/* react-native-safe-area-context reads the insets from this element's padding, which a desktop browser sets to 0. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* A phone this narrow has a plain status bar and a home button. */
@media (max-width: 340px) {
  body > div[style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

/* A phone reserves no space for scroll bars and draws no focus ring around text fields. */
* {
  overflow-anchor: none;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone keeps the layout of a covered screen; the browser's stack removes it, which collapses the bottom sheet. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone applies `thumbColor` in both states; react-native-web turns the thumb of an active switch teal. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* On a phone, a multiline field grows with its text and an icon does not shrink. */
textarea {
  field-sizing: content;
}

svg {
  flex-shrink: 0;
}
