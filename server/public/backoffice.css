/* Page frame */

.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100dvh;
}
.shell main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1160px;
  padding: 32px;
}
.shell main > h2 {
  margin-top: 8px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100dvh;
  padding: 24px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--surface);
}
.sidebar .wordmark {
  padding: 4px 16px;
}
.sidebar nav {
  display: grid;
  gap: 2px;
}
.sidebar nav a,
.tabs a {
  display: flex;
  align-items: center;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 12px;
  color: var(--text-muted);
  font-weight: 800;
  text-decoration: none;
}
.sidebar nav a:hover,
.tabs a:hover {
  color: var(--text);
}
.sidebar nav a[aria-current='page'] {
  background: var(--primary-container);
  color: var(--primary-text);
}
.account {
  display: grid;
  gap: 8px;
  margin-top: auto;
  font-size: 0.875rem;
  text-align: center;
  overflow-wrap: anywhere;
}

.back-link {
  align-self: start;
  color: var(--primary-text);
  font-weight: 800;
  text-decoration: none;
}

/* Arrangement */

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-content: start;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 16px;
}
.actions,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.toolbar {
  justify-content: space-between;
}
.paging {
  justify-content: center;
}

/* Content */

.card,
table,
.popover {
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  color: var(--text);
}
.card {
  padding: 24px;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 40px 24px;
  text-align: center;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}
.tile {
  display: grid;
  align-content: start;
  padding: 16px 20px;
  text-decoration: none;
}
a.tile:hover {
  border-color: var(--text-muted);
}
.tile strong {
  font-size: 2.75rem;
  font-weight: 900;
  line-height: 1.2;
}

.unbroken {
  white-space: nowrap;
}
ul {
  padding-left: 20px;
}
address {
  font-size: 1.125rem;
  font-style: normal;
  font-weight: 700;
  line-height: 1.6;
}
dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: baseline;
  gap: 8px 24px;
}
dt {
  color: var(--text-muted);
}

.badge {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--surface-variant);
  font-size: 0.875rem;
  font-weight: 700;
  white-space: nowrap;
}
.banner {
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 700;
}
.success {
  background: var(--success-container);
  color: var(--success-text);
}
.secondary {
  background: var(--secondary-container);
  color: var(--secondary-text);
}
.waiting {
  background: var(--highlight-container);
  color: var(--highlight-text);
}
.danger {
  background: var(--primary-container);
  color: var(--primary-text);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: 15px;
  background: var(--surface-variant);
}
.tabs a {
  min-height: 42px;
}
.tabs a[aria-current='page'] {
  background: var(--surface);
  color: var(--text);
}

.popover {
  width: min(440px, 100vw - 32px);
  margin: auto;
  padding: 24px;
  text-align: left;
  white-space: normal;
}
.popover > * + * {
  margin-top: 16px;
}
.popover::backdrop {
  background: rgb(0 0 0 / 62%);
}

/* Tables */

table {
  width: 100%;
  border-spacing: 0;
}
th,
td {
  padding: 12px 16px;
  text-align: left;
}
th {
  color: var(--text-muted);
  font-size: 0.875rem;
}
td {
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
}
td > a {
  font-weight: 800;
  text-decoration-color: var(--text-muted);
  text-underline-offset: 3px;
}
td.caption > a {
  font-weight: 400;
}
.prose {
  width: 38%;
}
.row-actions {
  text-align: right;
  white-space: nowrap;
}
.row-actions > form {
  display: inline-block;
  margin-right: 4px;
}

/* Forms */

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  align-content: start;
  text-align: left;
}
label {
  font-size: 0.875rem;
  font-weight: 700;
}
input,
select {
  min-width: 0;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.card input,
.card select {
  background: var(--background);
}
input::placeholder {
  color: var(--text-muted);
}
input::file-selector-button {
  margin-right: 12px;
  padding: 8px 16px;
  border: 0;
  border-radius: 8px;
  background: var(--surface-variant);
  color: inherit;
  font: inherit;
  font-weight: 800;
}
[aria-invalid='true'] {
  border: 2px solid var(--primary-text);
}
.field-error {
  color: var(--primary-text);
  font-size: 0.875rem;
  font-weight: 700;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1rem;
}
.checkbox input {
  width: 24px;
  accent-color: var(--primary);
}
.search {
  display: flex;
  flex: 0 1 420px;
  gap: 8px;
  min-width: 0;
}
.search input {
  flex: 1;
}

/* On a narrow window the sidebar becomes a header, and each table row a block. */

@media (max-width: 900px) {
  .shell {
    display: block;
  }
  .shell main {
    padding: 24px 16px;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    height: auto;
    padding: 12px 16px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar .wordmark {
    padding: 0;
  }
  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
    order: 1;
    width: 100%;
  }
  .sidebar nav a {
    padding: 0 12px;
  }
  .account {
    margin: 0;
  }
  .account span,
  thead,
  td:empty {
    display: none;
  }
  .search {
    flex-grow: 1;
  }
  table,
  tbody {
    display: block;
  }
  tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 16px;
    padding: 16px;
  }
  tr + tr {
    border-top: 1px solid var(--border);
  }
  td {
    padding: 0;
    border: 0;
  }
  td:first-child,
  .prose {
    width: 100%;
  }
  .row-actions {
    margin-left: auto;
  }
}
