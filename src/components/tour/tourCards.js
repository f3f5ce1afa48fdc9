import { colors } from '../../styles/theme';
import CreateScene from './CreateScene';
import FiltersScene from './FiltersScene';
import PrintScene from './PrintScene';
import ToolsScene from './ToolsScene';

export const TOUR_CARDS = [
    {
        title: 'Turn a photo into a page',
        message:
            'Pick a photo or take a new one. It never leaves your device. A clear subject gives the cleanest lines.',
        Scene: CreateScene,
        tint: colors.selectedTint,
    },
    {
        title: 'Get the lines just right',
        message:
            'Choose Simple for little hands or Detailed for a slow evening. Then fine-tune the lines with sliders.',
        Scene: FiltersScene,
        tint: colors.workspace,
    },
    {
        title: 'Color with eight tools',
        message:
            'Tap to fill, or draw with a finger or a stylus. Pinch to zoom in on the small parts, and move around with two fingers.',
        Scene: ToolsScene,
        tint: colors.rewardTint,
    },
    {
        title: 'Print it, keep a streak',
        message: 'Print full pages for the fridge or the whole class. Finish a page each day to grow your streak.',
        Scene: PrintScene,
        tint: colors.accentTint,
    },
];
