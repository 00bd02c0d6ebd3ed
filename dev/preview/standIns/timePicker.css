.time-picker {
  padding: 24px 20px 12px;
  border-radius: 28px;
  background: light-dark(#fff, #2b2b2e);
  box-shadow: 0 12px 40px #0004;
}

.time-picker-fields {
  display: flex;
  gap: 6px;
  color: light-dark(#1c1b1f, #f3f0f4);
  font-size: 36px;
  line-height: 68px;
}

.time-picker label {
  display: grid;
  flex: 1;
  gap: 6px;
  font-size: 13px;
  line-height: normal;
  text-align: center;
}

.time-picker select {
  width: 100%;
  min-width: 68px;
  height: 72px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f1eeea, #403f44);
  color: inherit;
  font: 34px Figtree-Regular;
  text-align: center;
  appearance: none;
  cursor: pointer;
}

.time-picker option {
  font-size: 16px;
}

.time-picker-actions {
  display: flex;
  justify-content: flex-end;
  margin-top: 16px;
}

.time-picker button {
  min-width: 64px;
  height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 24px;
  background: none;
  color: inherit;
  font: 16px Figtree-SemiBold;
  cursor: pointer;
}

.time-picker button:hover {
  background: color-mix(in srgb, currentColor 12%, transparent);
}
