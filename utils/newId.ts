import { nanoid } from '@reduxjs/toolkit';

export const newId = () => nanoid(12);
