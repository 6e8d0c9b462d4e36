import { composeStories } from '@storybook/react';
import { render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import preview from '../.rnstorybook/preview';
import { PHONE_METRICS } from './phoneMetrics';
import { flushUpdates } from './userActions';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

const annotations = { ...preview, parameters: { initialMetrics: PHONE_METRICS } };

const stories = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(filePath => filePath.endsWith('.stories.tsx'))
  .map(filePath => require(path.join(SOURCE_DIRECTORY, filePath)))
  .flatMap(storyModule => Object.values(composeStories(storyModule, annotations)));

it.each(stories.map(Story => [Story.id, Story]))(
  'renders %s without an error',
  async (_id, Story) => {
    render(<Story />);
    await flushUpdates();

    expect(screen.toJSON()).not.toBeNull();
  },
);
