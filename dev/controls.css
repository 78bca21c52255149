/* Gives the browser's form controls the size and shape that they have on a phone. */

/* The bundler rewrites `light-dark()` to variables that only this declaration defines. */
:root {
  color-scheme: light dark;
}

input:focus {
  outline: 0;
}

/* react-native-web renders a switch as a track, a thumb and an input, sized by inline styles. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
  border-radius: 16px;

  > div:first-child {
    height: 100%;
    border-radius: inherit !important;
  }

  > div:nth-child(2) {
    position: absolute;
    inset: 2px auto auto;
    inset-inline-start: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #fff !important;
    box-shadow: 0 2px 4px #0003 !important;
  }

  &:has(:checked) > div:nth-child(2) {
    inset-inline-start: 22px;
  }

  &:has(:focus-visible) {
    outline: auto;
  }
}

/* On a phone, expo-checkbox applies its style to the visible box and has no input of its own. */
[role='checkbox'] input[type='checkbox'] {
  display: none;

  + div {
    border-radius: inherit;
    background-position: center;
    background-size: 66%;
  }

  &:not(:checked) + div {
    background-color: transparent;
  }
}

/* A picker becomes a drop-down menu, as on Android. */
select,
::picker(select) {
  appearance: base-select;
}

select {
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-block: 0;
  padding-inline: 0 12px;
  border: 0;
  background: none;
  white-space: nowrap;
  cursor: pointer;
}

[aria-modal] select {
  padding-inline: 12px 8px;
}

/* A drop-down of fixed width trails its row's label, so its value sits beside the arrow. */
[style^='width'] > select {
  justify-content: end;
}

select::picker-icon {
  content: '';
  flex: none;
  width: 16px;
  height: 16px;
  margin: 0;
  background: light-dark(#6c6c70, #98989f);
  mask: url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="m6 9 6 6 6-6" fill="none" stroke="black" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>');
}

::picker(select) {
  max-height: 308px;
  margin-block: 4px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#fff, #3a3a3c);
  box-shadow: 0 8px 32px #0004;
  scrollbar-width: none;
}

option {
  min-height: 44px;
  gap: 16px;
  padding-inline: 16px;
  outline: 0;
}

option:is(:hover, :focus) {
  background: light-dark(#f2f2f6, #48484a);
}

option::checkmark {
  order: 1;
  margin-inline-start: auto;
  color: light-dark(#0074b0, #2ebdff);
}
