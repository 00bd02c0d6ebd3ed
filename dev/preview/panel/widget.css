.widget-wallpaper {
  display: grid;
  place-items: center;
  height: 190px;
  border-radius: 10px;
  background: linear-gradient(160deg, #66758a, #343b4a);
  color: #fff;
}

.widget {
  display: flex;
  flex-direction: column;
  width: 164px;
  height: 164px;
  overflow: hidden;
  border-radius: 24px;
}

.panel .widget .widget-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 3px;
  padding: 14px 14px 0;
  border: 0;
  background: none;
  color: inherit;
  font: 14px Figtree-Regular;
  text-align: start;
}

.widget-body strong {
  font: 13px Figtree-SemiBold;
}

.widget-time {
  font: 36px / 1.1 Figtree-Light;
}

.widget-time small {
  margin-left: -5px;
  font-size: 14px;
}

.panel .widget .widget-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 44px;
  margin: 0 14px 14px;
  border: 0;
  border-radius: 22px;
  font-size: 15px;
}
