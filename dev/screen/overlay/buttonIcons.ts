import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Eye from 'lucide-react-native/icons/eye';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pause from 'lucide-react-native/icons/pause';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sun from 'lucide-react-native/icons/sun';
import type { ButtonIcon } from '../../../src/engine/outputs/scene/types';
import { type Icon, Moon, Power } from '../../ui/icons';

/** Android's `ic_control_*` drawables are the same Lucide icons. */
export const BUTTON_ICONS: Record<ButtonIcon, Icon> = {
    lighter: Sun,
    darker: Moon,
    window: ScanLine,
    pause: Pause,
    off: Power,
    keyboard: Keyboard,
    grip: ChevronsUpDown,
    eye: Eye,
};
