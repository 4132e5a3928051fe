export { default } from './WhatSlips';
