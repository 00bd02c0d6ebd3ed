.panel {
  flex: 0 1 890px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 16px 0 4px;
  overflow-y: auto;
  color: #3a2412;
  font-size: 13px;
  accent-color: #9e4604;
}

.panel h1 {
  margin: 0 4px 12px;
  font: 22px Fraunces-Regular;
}

.panel h1 small {
  margin-left: 8px;
  color: #70533a;
  font: 13px Figtree-Regular;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
  column-gap: 12px;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 5px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #faf7f2;
}

.panel :where(h2, h3, p, ul) {
  margin: 0;
  font: inherit;
}

.panel h2 {
  margin-bottom: 2px;
  color: #9e4604;
  font-family: Figtree-SemiBold;
}

.panel :where(h3, .field, .notification small) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel :where(h3, .field) {
  min-height: 24px;
}

.panel :where(button, select, input[type="datetime-local"]) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 26px;
  padding: 0 6px;
  border: 1px solid #d9cdbd;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

.panel select {
  flex: none;
  min-width: 112px;
}

.panel button {
  padding: 0 10px;
  font-family: Figtree-SemiBold;
  cursor: pointer;
}

.panel button:enabled:hover {
  filter: brightness(0.96);
}

.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}

.panel button.primary {
  min-height: 32px;
  border: 0;
  background: #9e4604;
  color: #fff;
}

.panel .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
}

.panel .actions button {
  flex: auto;
}

.panel ul {
  max-height: 108px;
  padding: 6px 8px;
  overflow-y: auto;
  border-radius: 8px;
  background: #f0e9df;
  font-size: 12px;
  line-height: 18px;
  list-style: none;
  overflow-wrap: anywhere;
}

.panel ul:empty {
  display: none;
}

.panel .current-time {
  font: 20px Figtree-Light;
  font-variant-numeric: tabular-nums;
}

.date-time-form {
  display: flex;
  align-items: end;
  gap: 5px;
  margin-top: 3px;
}

.date-time-form label {
  display: grid;
  flex: 1;
  gap: 4px;
  min-width: 0;
}

.notification {
  display: grid;
  gap: 2px;
  padding: 8px 10px;
  border-radius: 12px;
  background: #343b4a;
  color: #fff;
}

.notification small {
  color: #ccd3df;
  font-variant-numeric: tabular-nums;
}

.notification strong {
  font: 13px Figtree-SemiBold;
}

@media (max-width: 760px) {
  .panel {
    flex: none;
    width: 100%;
  }
}
