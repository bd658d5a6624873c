import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import Columns4 from 'lucide-react-native/icons/columns-4'
import Copy from 'lucide-react-native/icons/copy'
import Crop from 'lucide-react-native/icons/crop'
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import Scissors from 'lucide-react-native/icons/scissors'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import Volume2 from 'lucide-react-native/icons/volume-2'

export const TOOL_ICONS = {
  trim: Crop,
  cut: Scissors,
  split: SquareSplitHorizontal,
  copy: Copy,
  paste: ClipboardPaste,
  trimSilence: FoldHorizontal,
  gain: Volume2,
  fadeIn: TrendingUp,
  fadeOut: TrendingDown,
  normalize: Maximize2,
  trimToBars: Columns4,
  effects: SlidersHorizontal
}
