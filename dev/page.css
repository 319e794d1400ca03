html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: clip;
}

/* Phones draw their scroll bars over the content, and so leave it the width. */
* {
  scrollbar-width: none;
}

:focus-visible {
  outline: 2px solid #428bff;
  outline-offset: -2px;
}

/* A picker's arrow, set in from the edge as on Android. */
select {
  appearance: none;
  background: right 12px center / 12px no-repeat
    url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 8'><path d='M1 1.5l5 5 5-5' fill='none' stroke='%2376879A' stroke-width='2' stroke-linecap='round'/></svg>");
  cursor: pointer;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#dde5eb, #070e1a);
  color: light-dark(#14213a, #f0f6fc);
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;

  iframe {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid light-dark(#14213a, #2a4561);
    border-radius: 32px;
  }

  aside {
    display: grid;
    gap: 8px;
    width: 270px;
  }

  h1 {
    display: flex;
    align-items: center;
    gap: 10px;
    margin: 0;
    font: 24px Figtree-Bold;
  }

  img {
    width: 36px;
  }

  h2,
  p {
    margin: 0;
    color: light-dark(#4b5a6b, #a9bdd0);
  }

  h2 {
    margin-top: 14px;
    font: 12px Figtree-SemiBold;
    letter-spacing: 0.5px;
    text-transform: uppercase;
  }

  [role='status'] {
    min-height: 40px;
  }

  button {
    flex: 1;
    min-height: 44px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#fff, #172a42);
    color: light-dark(#133e87, #9cc4ff);
    font: 14px Figtree-Bold;
    cursor: pointer;
  }

  button:active {
    opacity: 0.65;
  }

  .steps {
    display: flex;
    gap: 8px;
  }

  /* A wide window that is then made narrow shows the app alone, too. */
  @media (width < 760px) {
    aside {
      display: none;
    }

    iframe {
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
    }
  }
}
