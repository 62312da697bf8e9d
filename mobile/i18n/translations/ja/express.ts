import type { express as english } from '../en/express';

export const express: typeof english = {};
