import { expect, it } from 'vitest';
import {
  actionItemSchema,
  actionStateUpdateSchema,
  isTransitionAllowed,
} from '../src';

const STATES = actionItemSchema.shape.state.options;

it.each([
  ['pending', 'downloaded'],
  ['pending', 'awaiting_confirmation'],
  ['downloaded', 'awaiting_confirmation'],
])('lets a %s item advance to %s', (state, nextState) => {
  expect(isTransitionAllowed(state, nextState)).toBe(true);
});

it('confirms only an item that is awaiting confirmation', () => {
  expect(
    STATES.filter(state => isTransitionAllowed(state, 'installed')),
  ).toEqual(['awaiting_confirmation']);
});

it('fails only an item that is still open', () => {
  expect(STATES.filter(state => isTransitionAllowed(state, 'failed'))).toEqual([
    'pending',
    'downloaded',
    'awaiting_confirmation',
  ]);
});

it.each([
  ['failed', 'pending'],
  ['failed', 'downloaded'],
  ['failed', 'awaiting_confirmation'],
  ['awaiting_confirmation', 'pending'],
  ['awaiting_confirmation', 'downloaded'],
])('lets a retry move an item from %s to %s', (state, nextState) => {
  expect(isTransitionAllowed(state, nextState)).toBe(true);
});

it('lets an installed item be started again', () => {
  expect(
    STATES.filter(nextState => isTransitionAllowed('installed', nextState)),
  ).toEqual(['pending', 'downloaded', 'awaiting_confirmation']);
});

it('allows no transition from cancelled', () => {
  expect(
    STATES.filter(nextState => isTransitionAllowed('cancelled', nextState)),
  ).toEqual([]);
});

it.each([
  { state: 'cancelled' },
  { state: 'failed', failure_reason: 'passcode_missing' },
])('refuses %j, which only the server sets', update => {
  expect(actionStateUpdateSchema.safeParse(update).success).toBe(false);
});
