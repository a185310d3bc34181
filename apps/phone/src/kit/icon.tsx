import Activity from 'lucide-react-native/icons/activity';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { iconStroke, useColours, type Tone } from './theme';

/** Imported one by one, since the package's index would put every icon in the bundle. */
const icons = {
  add: Plus,
  back: ArrowLeft,
  close: X,
  delete: Trash,
  edit: Pencil,
  filter: ListFilter,
  forward: ChevronRight,
  left: LogOut,
  list: List,
  live: Activity,
  manage: SlidersHorizontal,
  not_arrived: Circle,
  offline: CloudOff,
  open: ChevronDown,
  partly: CircleDashed,
  pending: CloudUpload,
  present: Check,
  ready: CloudCheck,
  search: Search,
  settings: Settings,
  share: Share2,
  walkIn: UserPlus,
  warning: TriangleAlert,
};
export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = 'ink', size = 22 }: Props): ReactElement {
  const Drawing = icons[name];
  return (
    <Drawing aria-hidden color={useColours()[tone]} size={size} strokeWidth={iconStroke} style={{ flexShrink: 0 }} />
  );
});
