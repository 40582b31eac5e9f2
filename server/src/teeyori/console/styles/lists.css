.master-detail {
  display: grid;
  grid-template:
    'header detail' auto
    'list detail' minmax(0, 1fr)
    'footer detail' auto / 19.5rem minmax(0, 1fr);
}

/* The divider between the panes, whichever state the detail pane is in. */
.master-detail::before {
  content: '';
  grid-area: detail;
  border-left: 1px solid var(--border);
}

.master-detail :is(.detail, .skeleton.review, .state) {
  grid-area: detail;
}

.list-header {
  display: flex;
  flex-wrap: wrap;
  grid-area: header;
  align-items: center;
  justify-content: space-between;
  padding: 21px 16px 14px;
}

.list-header h1 {
  padding-left: 10px;
  font-size: 1.25rem;
}

.list-header > .search-form {
  width: 100%;
}

.list-header > p {
  width: 100%;
  margin-top: -6px;
  padding-left: 10px;
}

.list-pane,
.master-detail .skeleton.rows {
  grid-area: list;
  padding: 4px 16px;
}

.list-pane {
  overflow-y: auto;
  scroll-padding: 4px;
}

.list-footer {
  display: flex;
  grid-area: footer;
  justify-content: space-between;
  padding: 12px 16px;
}

.row {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  padding: 11px 10px;
  border-radius: 20px;
  text-align: left;
}

.row:hover {
  background: var(--surface);
}

.row[aria-current='true'] {
  background: var(--accent-tint);
}

.row-text {
  display: grid;
  flex: 1;
  font-size: 0.875rem;
}

.row-text > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: pre;
}

.row-text strong {
  font-size: 1.0625rem;
  font-weight: 700;
  white-space: nowrap;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 50px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--border);
  color: var(--text-muted);
  object-fit: cover;
  object-position: 50% 25%;
}

.pager {
  padding: 16px 0;
  text-align: center;
}

.audit-log {
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 26px 32px;
  overflow: auto;
}

.audit-log table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  white-space: nowrap;
}

.audit-log :is(th, td) {
  padding: 10px 24px 10px 0;
  border-bottom: 1px solid var(--border);
  text-align: left;
}

.audit-log th {
  font-size: 0.8125rem;
  font-weight: 600;
}

.audit-log :is(th, td:first-child, td:last-child) {
  color: var(--text-muted);
}

.member-cell {
  display: flex;
  gap: 10px;
  align-items: center;
}

.member-cell .avatar {
  width: 34px;
}

@media (width < 50rem) {
  .master-detail {
    grid-template: 'header' auto 'list' auto 'footer' auto 'detail' 1fr / minmax(0, 1fr);
    overflow-y: auto;
  }

  .master-detail::before {
    border-top: 1px solid var(--border);
    border-left: 0;
  }

  .list-pane {
    height: 11rem;
  }
}
