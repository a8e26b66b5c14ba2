// Metro compiles the stylesheet. Under Jest, class names have no effect.
export {};
