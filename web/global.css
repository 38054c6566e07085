html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #80808066 transparent;
}
