mod documents;
mod rectification;
mod shapes;
mod support;
mod text;
