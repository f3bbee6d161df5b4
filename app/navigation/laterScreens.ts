// On the web this file is one download, made after the first screen shows. With one for each screen,
// Metro would move whatever two of them share into the script that loads at start.
import type { ComponentType } from 'react';

const files = require.context('../screens', true, /Screen\.tsx$/);

export const screenIn = (file: string): ComponentType => files<{ default: ComponentType }>(`./${file}.tsx`).default;
