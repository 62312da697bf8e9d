export const express = {};
