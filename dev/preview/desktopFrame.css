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

.bezel {
  position: relative;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border-radius: 46px;
  background: light-dark(#f2f2fa, #0f0f16);
  box-shadow: 0 40px 80px 8px #262a6659;
}

.bezel iframe {
  width: 100%;
  height: 100%;
  border: 0;
  clip-path: inset(0 round 46px);
}

.bezel::after {
  content: '';
  position: absolute;
  inset: -10px;
  border: 11px solid #14141c;
  border-radius: 56px;
  outline: 2px solid #55566a;
  pointer-events: none;
}
