@font-face {
  font-family: Inter;
  src: url("regular.ttf");
}

@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url("semibold.ttf");
}

:root {
  --screen: #f5f6f9;
  --card: #ffffff;
  --text: #20222c;
  --muted: #63646b;
  --border: #e4e5ea;
  --accent: #c71c4b;
  --accent-tint: #f9e8ed;
  --shadow: 0 1px 3px rgb(32 34 44 / 7%);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: grid;
  grid-template: 100dvh / 420px minmax(0, 1fr);
  background: var(--screen);
  color: var(--text);
  font: 16px / 1.4 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

.secondary {
  color: var(--muted);
  font-size: 13px;
}

nav {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px 16px;
  overflow-y: auto;
}

nav header {
  display: flex;
  align-items: center;
  gap: 12px;
}

h1 {
  font-size: 22px;
  line-height: 1.2;
}

#tabs {
  display: flex;
  gap: 8px;
  padding: 4px 0 0;
  border: 0;
}

#tabs label {
  position: relative;
  padding: 13px 22px;
  border-radius: 24px;
  background: var(--card);
  box-shadow: var(--shadow);
  font-weight: 600;
  cursor: pointer;
}

#tabs label:has(:checked) {
  background: var(--accent);
  color: var(--card);
}

#tabs label:has(:focus-visible) {
  outline: 2px solid var(--text);
}

#tabs input {
  position: absolute;
  opacity: 0;
}

#search {
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font: inherit;
}

#offline {
  font-weight: 600;
}

#messages {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 2px 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
  color: inherit;
  text-decoration: none;
}

.row[aria-current="true"] {
  box-shadow: 0 0 0 2px var(--accent);
}

.row .recipient {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.row strong,
.row .detail {
  grid-column: 1 / -1;
}

.row strong {
  font-size: 15px;
  font-weight: 600;
}

main {
  display: grid;
  padding: 20px 20px 20px 4px;
}

#empty,
#placeholder {
  place-self: center;
  padding: 32px;
  text-align: center;
}

article {
  display: grid;
  grid-template-rows: auto 1fr;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

article header {
  display: grid;
  justify-items: start;
  gap: 4px;
  padding: 16px 20px;
  border-bottom: 1px solid var(--border);
}

h2 {
  font-size: 18px;
}

article a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

#attachment {
  margin-top: 8px;
  padding: 13px 16px;
  border-radius: 12px;
  background: var(--accent-tint);
}

#attachment::before {
  content: "↓ ";
}

#back {
  display: none;
  padding: 13px 0;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

@media (width < 800px) {
  body {
    grid-template-columns: minmax(0, 1fr);
  }

  body:has(#email[hidden]) main,
  body:has(#placeholder[hidden]) nav {
    display: none;
  }

  main {
    padding: 0;
  }

  article {
    border: 0;
    border-radius: 0;
  }

  article header {
    padding-top: 4px;
  }

  #back {
    display: block;
  }
}
