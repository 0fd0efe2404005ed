body {
  display: flex;
  flex-direction: column;
  max-width: 1000px;
  min-height: 100dvh;
  margin: auto;
  padding: 0 20px;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  padding: 24px 0 32px;
}
main.narrow {
  max-width: 460px;
  margin-inline: auto;
}
main > h2 {
  margin: 12px 0 -4px;
}
footer.actions {
  justify-content: flex-end;
  padding: 12px 0;
  border-top: 1px solid var(--border);
}
.lead {
  margin-top: 4px;
}
main > .lead {
  margin-top: -8px;
}

.site-header,
.page-header,
.titled,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.site-header,
.page-header {
  justify-content: space-between;
}
.page-header {
  row-gap: 16px;
}
.site-header {
  padding: 12px 0;
}
.logo {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 52px;
  font: 600 1.25rem var(--serif);
}
.logo span {
  color: var(--text-muted);
  font:
    0.875rem Inter,
    sans-serif;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.banner {
  padding: 20px;
  border-radius: 24px;
  background: var(--banner);
  color: var(--on-banner);
}
.banner.urgent {
  background: var(--banner-urgent);
}
.empty {
  align-items: center;
  padding: 40px 20px;
  color: var(--text-muted);
  text-align: center;
}
.invite-code {
  display: block;
  margin: 12px 0;
  color: var(--accent);
  font:
    700 clamp(1.125rem, 5.6vw, 1.75rem)/1.3 Inter,
    sans-serif;
  user-select: all;
}
blockquote {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--surface-muted);
  white-space: pre-wrap;
}

.figures {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 12px;
}
.figures > * {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 8px;
  border-radius: 24px;
  font-size: 0.875rem;
  container-type: inline-size;
}
/* Five digits fit on one line. */
.figures .numeral {
  font-size: min(3.5rem, 36cqi);
}
.figures .icon {
  position: absolute;
  top: 20px;
  right: 16px;
  color: var(--text-muted);
}

.rows {
  overflow: hidden;
  padding: 0;
  list-style: none;
}
.rows > li + li {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  align-items: center;
  gap: 8px 12px;
  min-height: 68px;
  padding: 12px 20px;
  outline-offset: -3px;
}
.row.wraps {
  flex-wrap: wrap;
}
.row > .icon {
  color: var(--text-muted);
}
.row-text {
  display: flex;
  flex: 1 1 11rem;
  flex-direction: column;
}
a.row:is(:hover, :active),
a.card:is(:hover, :active) {
  background: var(--surface-muted);
}

.search {
  display: grid;
  grid-template-columns: 1fr 11rem auto;
  align-items: end;
  gap: 12px;
}
.search .button {
  min-height: 52px;
}

.regions {
  width: 100%;
  padding: 0;
  border-spacing: 0;
  font-variant-numeric: tabular-nums;
  text-align: left;
}
.regions :is(th, td) {
  padding: 12px 20px;
}
.regions thead th {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 400;
}
.regions tbody th {
  font: 600 1.25rem var(--serif);
}
.regions .idle td {
  color: var(--text-muted);
}

@media (min-width: 761px) {
  .regions tbody :is(th, td) {
    border-top: 1px solid var(--border);
  }
}

/* The badge moves below the text, which would otherwise have a third of the row. */
@media (max-width: 480px) {
  a.row {
    display: grid;
    grid-template-columns: 1fr auto;
    justify-items: start;
  }
  a.row > .icon {
    grid-area: 1 / 2 / 3;
  }
}

@media (max-width: 760px) {
  main {
    padding-top: 12px;
  }
  .tabs {
    width: 100%;
  }
  .figures,
  .search {
    grid-template-columns: 1fr 1fr;
  }
  .search > :first-child {
    grid-column: 1 / -1;
  }

  /* Each region becomes a block whose cells carry their own labels. */
  .regions thead {
    display: none;
  }
  .regions tr {
    display: flex;
    flex-direction: column;
    gap: 6px;
    padding: 16px 20px;
  }
  .regions tr + tr {
    border-top: 1px solid var(--border);
  }
  .regions :is(th, td) {
    padding: 0;
  }
  .regions th::before {
    content: attr(data-label) ' ';
  }
  .regions td {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    font-size: 0.875rem;
    font-weight: 600;
  }
  .regions td::before {
    color: var(--text-muted);
    font-weight: 400;
    content: attr(data-label);
  }
  .regions tr.idle {
    flex-direction: row;
    justify-content: space-between;
  }
  .regions .idle td:not(:last-child) {
    display: none;
  }
}
