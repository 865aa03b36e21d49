.dev-frame,
.dev-frame main {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
}
.dev-frame-wide {
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: #e2e5ee;
}
.dev-frame-wide main {
  flex: none;
  width: 390px;
  max-height: 844px;
  overflow: hidden;
  border-radius: 28px;
  box-shadow: 0 12px 40px #0f172a33;
}
.dev-frame aside {
  display: grid;
  gap: 12px;
  width: 380px;
  max-height: 100%;
  overflow-y: auto;
  color: #1e293b;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.dev-frame aside section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 14px;
  background: #fff;
}
.dev-frame aside h2 {
  font-size: 14px;
  font-weight: 700;
}
.dev-frame aside :is(form, label, .dev-row) {
  display: flex;
  align-items: center;
  gap: 6px;
}
.dev-frame aside .dev-row {
  flex-wrap: wrap;
}
.dev-frame aside label {
  margin-right: 12px;
}
.dev-frame aside :is(button, select, textarea) {
  padding: 5px 10px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #f8fafc;
}
.dev-frame aside button:hover {
  background: #ede9fe;
}
.dev-frame aside textarea {
  flex: 1;
}
.dev-frame aside textarea::placeholder {
  color: #566378;
}
