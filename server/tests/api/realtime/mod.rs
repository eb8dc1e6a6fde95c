mod helpers;
mod relay;
mod socket;
