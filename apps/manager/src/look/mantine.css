.mantine-Input-wrapper:not([data-error], [data-variant='unstyled']) {
  --input-bd: var(--edge);
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked, [data-indeterminate]) {
  border-color: var(--edge);
}

.mantine-InputWrapper-label {
  margin-bottom: var(--space-xs);
}

.mantine-Modal-content,
.mantine-Notification-root,
.mantine-Menu-dropdown,
.mantine-Popover-dropdown {
  border: 1px solid var(--ink);
  background: var(--sheet);
}

.mantine-Modal-header {
  background: var(--sheet);
}

.mantine-Drawer-content {
  border-left: 1px solid var(--ink);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font: 600 var(--text-title) / 1.25 var(--serif);
  overflow-wrap: anywhere;
}

.mantine-Notification-description {
  color: var(--ink);
}

.mantine-Fieldset-legend {
  padding: 0;
  font-weight: 600;
}

.mantine-Notifications-root {
  pointer-events: none;
}

.mantine-Notification-root {
  pointer-events: auto;
}
