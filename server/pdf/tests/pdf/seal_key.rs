use chrono::TimeDelta;
use curbsign_pdf::{SealKey, SealKeyError, generate_seal_key_pem, seal_pdf};
use curbsign_samples::fixtures::create_text_pages;
use rcgen::{CertificateParams, KeyPair, SignatureAlgorithm};

use crate::deal::{create_bare_input, get_seal_time};
use crate::readers::assert_valid_seal;

fn generate_pem(algorithm: &'static SignatureAlgorithm) -> (String, String) {
    let key_pair = KeyPair::generate_for(algorithm).unwrap();
    let certificate = CertificateParams::default().self_signed(&key_pair).unwrap();
    (key_pair.serialize_pem(), certificate.pem())
}

#[track_caller]
fn assert_key_seals(key_pem: &str, chain_pem: &str) {
    let key = SealKey::from_pem(key_pem, chain_pem, get_seal_time()).unwrap();
    assert_valid_seal(&seal_pdf(&create_bare_input(create_text_pages(1)), &key).unwrap());
}

#[test]
fn rsa_p256_and_p384_keys_make_valid_seals() {
    for algorithm in [
        &rcgen::PKCS_RSA_SHA256,
        &rcgen::PKCS_ECDSA_P256_SHA256,
        &rcgen::PKCS_ECDSA_P384_SHA384,
    ] {
        let (key, certificate) = generate_pem(algorithm);

        assert_key_seals(&key, &certificate);
    }
}

#[test]
fn bundle_with_comments_windows_line_ends_and_any_order_is_accepted() {
    let (key, certificate) = generate_pem(&rcgen::PKCS_ECDSA_P256_SHA256);
    let other_certificate = generate_seal_key_pem(get_seal_time()).unwrap().certificate;
    let bundle = format!("Bag Attributes\n{other_certificate}{key}subject=Seal\n{certificate}")
        .replace('\n', "\r\n");

    assert_key_seals(&bundle, &bundle);
}

#[test]
fn certificate_of_another_key_is_an_error() {
    let (key, _) = generate_pem(&rcgen::PKCS_ECDSA_P256_SHA256);
    let (_, certificate) = generate_pem(&rcgen::PKCS_ECDSA_P256_SHA256);

    assert!(matches!(
        SealKey::from_pem(&key, &certificate, get_seal_time()),
        Err(SealKeyError::Mismatch)
    ));
}

#[test]
fn certificate_outside_its_validity_period_is_an_error() {
    let pem = generate_seal_key_pem(get_seal_time()).unwrap();
    let load_after = |days| {
        SealKey::from_pem(
            &pem.key,
            &pem.certificate,
            get_seal_time() + TimeDelta::days(days),
        )
    };

    assert!(matches!(
        load_after(31 * 365),
        Err(SealKeyError::Expired(_))
    ));
    assert!(matches!(load_after(-3), Err(SealKeyError::NotYetValid(_))));
}

#[test]
fn missing_or_unsupported_key_is_an_error() {
    let (ed25519_key, certificate) = generate_pem(&rcgen::PKCS_ED25519);

    for key in ["", &ed25519_key] {
        assert!(matches!(
            SealKey::from_pem(key, &certificate, get_seal_time()),
            Err(SealKeyError::UnsupportedKey)
        ));
    }
}
