/* This green has a contrast above 3 against both page colours. */
:focus-visible {
  outline: 2px solid #00935d;
  outline-offset: -2px;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #8886 transparent;
}
