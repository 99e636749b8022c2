// esbuild bundles the stylesheets that a page imports.
declare module '*.css';
