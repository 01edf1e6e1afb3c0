// One import per icon: the package index would put every icon in the bundle.
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import BookOpen from 'lucide-react-native/icons/book-open'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import CaseUpper from 'lucide-react-native/icons/case-upper'
import CircleUser from 'lucide-react-native/icons/circle-user'
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal'
import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Contrast from 'lucide-react-native/icons/contrast'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Flame from 'lucide-react-native/icons/flame'
import Folder from 'lucide-react-native/icons/folder'
import Gauge from 'lucide-react-native/icons/gauge'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Headphones from 'lucide-react-native/icons/headphones'
import Heart from 'lucide-react-native/icons/heart'
import History from 'lucide-react-native/icons/history'
import House from 'lucide-react-native/icons/house'
import Info from 'lucide-react-native/icons/info'
import KeyRound from 'lucide-react-native/icons/key-round'
import Layers from 'lucide-react-native/icons/layers'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import LibraryBig from 'lucide-react-native/icons/library-big'
import List from 'lucide-react-native/icons/list'
import ListEnd from 'lucide-react-native/icons/list-end'
import ListFilter from 'lucide-react-native/icons/list-filter'
import ListMusic from 'lucide-react-native/icons/list-music'
import ListPlus from 'lucide-react-native/icons/list-plus'
import ListStart from 'lucide-react-native/icons/list-start'
import ListVideo from 'lucide-react-native/icons/list-video'
import Lock from 'lucide-react-native/icons/lock'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import Mic from 'lucide-react-native/icons/mic'
import Minus from 'lucide-react-native/icons/minus'
import Moon from 'lucide-react-native/icons/moon'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import Podcast from 'lucide-react-native/icons/podcast'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Rss from 'lucide-react-native/icons/rss'
import Scissors from 'lucide-react-native/icons/scissors'
import Search from 'lucide-react-native/icons/search'
import Server from 'lucide-react-native/icons/server'
import Settings2 from 'lucide-react-native/icons/settings-2'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo2 from 'lucide-react-native/icons/undo-2'
import User from 'lucide-react-native/icons/user'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import Wifi from 'lucide-react-native/icons/wifi'
import X from 'lucide-react-native/icons/x'

export const glyphs = {
  home: House,
  browse: LibraryBig,
  download: ArrowDownToLine,
  downloaded: CircleArrowDown,
  stats: ChartNoAxesColumn,
  settings: Settings2,
  theme: Contrast,
  search: Search,
  close: X,
  check: Check,
  checkAll: CheckCheck,
  notes: NotebookText,
  back: ChevronLeft,
  forward: ChevronRight,
  down: ChevronDown,
  more: Ellipsis,
  add: Plus,
  minus: Minus,
  play: Play,
  pause: Pause,
  previous: SkipBack,
  next: SkipForward,
  skipBack: RotateCcw,
  skipForward: RotateCw,
  sleep: Moon,
  bookmark: Bookmark,
  addBookmark: BookmarkPlus,
  chapters: List,
  queue: ListVideo,
  addToList: ListPlus,
  playNext: ListStart,
  playLast: ListEnd,
  playlist: ListMusic,
  filter: ListFilter,
  sort: ArrowUpDown,
  jump: CaseUpper,
  covers: LayoutGrid,
  list: List,
  want: Heart,
  moveUp: ArrowUp,
  moveDown: ArrowDown,
  delete: Trash,
  edit: Pencil,
  finished: CircleCheck,
  error: CircleAlert,
  warning: TriangleAlert,
  info: Info,
  offline: CloudOff,
  synced: CloudCheck,
  cloudDownload: CloudDownload,
  cloudUpload: CloudUpload,
  wifi: Wifi,
  refresh: RefreshCw,
  server: Server,
  signOut: LogOut,
  signIn: LogIn,
  key: KeyRound,
  lock: Lock,
  show: Eye,
  hide: EyeOff,
  book: BookOpen,
  podcast: Podcast,
  narrator: Mic,
  author: User,
  series: Layers,
  speed: Gauge,
  trim: Scissors,
  volume: Volume2,
  mute: VolumeX,
  history: History,
  undo: Undo2,
  clock: Clock,
  streak: Flame,
  feed: Rss,
  folder: Folder,
  storage: HardDrive,
  headphones: Headphones,
  device: Smartphone,
  person: CircleUser,
  grip: GripHorizontal,
}

export type IconName = keyof typeof glyphs
