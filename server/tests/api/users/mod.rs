mod deletion;
mod export;
mod fixture;
mod reissued_number;
mod settings;
