import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { CrashFallback } from './CrashFallback';

const meta = {
  title: 'App',
  component: CrashFallback,
  args: { resetErrorBoundary: action('resetErrorBoundary') },
} satisfies Meta<typeof CrashFallback>;

export default meta;

export const Crash: StoryObj<typeof meta> = {};
