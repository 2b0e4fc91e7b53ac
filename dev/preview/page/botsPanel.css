.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 10px;
}
.controls input {
  flex: 1;
  min-width: 0;
  padding: 8px 14px;
  border: 1px solid #313556;
  border-radius: 999px;
  background: #232641;
  color: #fff;
  font: inherit;
}
.controls [aria-pressed='true'],
.chat .sender {
  background: #2f74cc;
  color: #fff;
}
.chat {
  display: flex;
  flex-direction: column-reverse;
  max-height: 240px;
  overflow-y: auto;
}
.chat .bot,
.chat .sender {
  max-width: 85%;
  padding: 8px 12px;
  border-radius: 14px;
  white-space: pre-wrap;
}
.chat .bot {
  align-self: flex-start;
  background: #232641;
  color: #fff;
}
.chat .sender {
  align-self: flex-end;
}
