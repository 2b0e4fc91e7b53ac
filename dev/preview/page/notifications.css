.message {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid #313556;
  overflow-wrap: anywhere;
}
.message summary {
  cursor: pointer;
}
.message strong {
  color: #fff;
}
.message iframe {
  width: 100%;
  height: 520px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
}
