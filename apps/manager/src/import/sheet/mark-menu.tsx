import { Menu } from '@mantine/core';
import { Check, ChevronDown } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import styles from './sheet.module.css';

interface Props {
  /** What is marked, such as a column's header. */
  subject: string;
  /** What it became. */
  mark: string;
  items: () => ReactNode;
}

/** A mark on the sheet that opens its corrections. A page has hundreds, so each gets its menu only once it is pressed. */
export function MarkMenu({ subject, mark, items }: Props): ReactElement {
  const [wasPressed, setPressed] = useState(false);
  const button = (
    <button
      type="button"
      className={styles.mark}
      aria-haspopup="menu"
      aria-label={`${subject}: ${mark}`}
      // The button is made anew inside its menu, and must keep the focus.
      autoFocus={wasPressed}
      onClick={() => setPressed(true)}
    >
      {mark} <ChevronDown size={14} />
    </button>
  );
  if (!wasPressed) return button;
  return (
    // Fixed, or taking the focus before it is placed would scroll the page to its top.
    <Menu
      defaultOpened
      floatingStrategy="fixed"
      position="bottom-start"
      middlewares={{ flip: true, shift: true, size: true }}
      returnFocus
    >
      <Menu.Target>{button}</Menu.Target>
      <Menu.Dropdown className={styles.menu}>{items()}</Menu.Dropdown>
    </Menu>
  );
}

export function MenuGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div role="group" aria-label={title}>
      <Menu.Label className="caps">{title}</Menu.Label>
      {children}
    </div>
  );
}

export function MenuChoice({
  label,
  chosen = false,
  onChoose,
}: {
  label: string;
  chosen?: boolean;
  onChoose: () => void;
}): ReactElement {
  return (
    <Menu.Item aria-current={chosen} leftSection={<Check size={14} opacity={chosen ? 1 : 0} />} onClick={onChoose}>
      {label}
    </Menu.Item>
  );
}
