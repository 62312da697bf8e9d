// Jest loads this in place of Tailwind's stylesheet, which only Metro can compile.
export {};
