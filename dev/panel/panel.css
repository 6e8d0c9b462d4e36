.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: light-dark(#d9dde4, #2a2f3a);
  color: CanvasText;
}

.phone,
.panel {
  box-sizing: border-box;
  height: min(844px, 100dvh - 32px);
  background: light-dark(#fff, #171a21);
}

.phone {
  width: 410px;
  overflow: hidden;
  border: 10px solid #05060a;
  border-radius: 34px;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  width: 340px;
  padding: 24px;
  overflow: auto;
  border-radius: 20px;
  font-size: 14px;
}

.panel h1 {
  margin: 0;
  font-size: 20px;
}

.panel h2 {
  margin: 24px 0 4px;
  font-size: 14px;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}

.panel form button {
  width: 100%;
  margin-top: 8px;
  padding: 8px;
}

.panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.panel li {
  padding: 6px 0;
}

.panel li button {
  float: right;
}

.panel small {
  display: block;
  color: light-dark(#5f6673, #9ca4b3);
}
