.desktop {
  display: grid;
  place-items: center;
  height: 100%;
  color-scheme: light dark;
  background:
    radial-gradient(60% 70% at 12% 8%, light-dark(#c9ceff, #33397a), transparent),
    radial-gradient(55% 65% at 92% 96%, light-dark(#ffe9c2, #43324f), transparent),
    light-dark(#e9eaf9, #191a2c);
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 46px;
  background: light-dark(#f2f2fa, #0f0f16);
  box-shadow:
    0 0 0 9px #14141c,
    0 0 0 11px #55566a,
    0 40px 80px 8px #262a6659;
}

@media (width < 600px) {
  .desktop iframe {
    width: 100%;
    height: 100vh;
    border-radius: 0;
  }
}
