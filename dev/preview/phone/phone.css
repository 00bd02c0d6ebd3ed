.phone-layout {
  flex: none;
}

.phone {
  position: relative;
  display: grid;
  place-items: center;
  background: #141213;
  box-shadow:
    inset 0 0 0 1.5px #8a817a,
    inset 0 0 0 4px #37322f,
    0 24px 48px -16px #3a241266;
  transform-origin: top left;
}

/* The volume and power buttons. */
.phone::before,
.phone::after {
  content: "";
  position: absolute;
  width: 3px;
  border-radius: 2px;
  background: #57504b;
}

.phone::before {
  top: 19%;
  left: -3px;
  height: 13%;
}

.phone::after {
  top: 25%;
  right: -3px;
  height: 10%;
}

.phone-screen {
  position: relative;
  overflow: clip;
  background: #fff7eb;
  color: #17120e;
  isolation: isolate;
}

.phone-screen[data-dark="true"] {
  background: #141213;
  color: #fff;
}

.phone-screen * {
  scrollbar-width: none;
}

.app-window,
.launcher,
.system-dialog-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.app-window:has(~ .launcher) {
  opacity: 0;
  visibility: hidden;
}

.launcher,
.system-dialog-backdrop {
  align-items: center;
  justify-content: center;
}

.launcher {
  background: linear-gradient(160deg, #66758a, #343b4a);
}

.launcher button {
  padding: 14px 24px;
  border: 0;
  border-radius: 24px;
  background: #fff;
  color: #232833;
  font: 16px Figtree-SemiBold;
  cursor: pointer;
}

.system-dialog-backdrop {
  padding: 16px;
  background: #0007;
}

.system-dialog-backdrop dialog {
  position: static;
  width: min(100%, 312px);
  padding: 0;
  border: 0;
  background: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8px;
  font: 12px Figtree-SemiBold;
  pointer-events: none;
}

.status-bar span::before {
  content: attr(data-time);
}

.status-bar svg {
  height: 0.8em;
  overflow: visible;
}

[data-edge-to-edge="true"] .status-bar {
  padding: 0 28px 0 44px;
  font-size: 16px;
}

/* The camera cutout. */
[data-edge-to-edge="true"] .status-bar::after {
  content: "";
  position: absolute;
  top: 50%;
  left: 50%;
  width: 20px;
  height: 20px;
  border-radius: 15px;
  background: #000;
  transform: translate(-50%, -50%);
}

[data-edge-to-edge="true"][data-platform="ios"] .status-bar::after {
  width: 104px;
  height: 30px;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}
