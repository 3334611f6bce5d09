/* This green has a contrast above 3 against both page colours. */
:focus-visible {
  outline: 2px solid #00935d;
  outline-offset: -2px;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #8886 transparent;
}

::placeholder {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* A double click would select the label, and react-native-web drops a press during which text is selected. */
:is([role='switch'], [role='radio'], [role='checkbox'], [role='tab'], [role='menuitem']) {
  -webkit-user-select: none;
  user-select: none;
}

/* On a touch screen, a long-press on a message opens its menu instead of selecting text. */
@media (pointer: coarse) {
  article {
    -webkit-touch-callout: none;
    -webkit-user-select: none;
    user-select: none;
  }
}

/* Focusing an item while the sheet slides in would otherwise scroll the library's container. */
.sheet-viewport > div {
  overflow: clip !important;
}
