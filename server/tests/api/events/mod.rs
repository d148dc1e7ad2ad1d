mod audience;
mod create;
mod edit;
mod model;
mod occasions;
mod visibility;
mod yearly;
