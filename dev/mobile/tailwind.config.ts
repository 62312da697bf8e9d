import type { Config } from 'tailwindcss';
import app from '../../mobile/tailwind.config';

export default {
  ...app,
  content: [...app.content, `${__dirname}/{*,!(node_modules|dist)/**/*}.tsx`],
} satisfies Config;
