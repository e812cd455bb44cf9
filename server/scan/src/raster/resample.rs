use image::GrayImage;

/// Samples `image` with Catmull-Rom interpolation, which keeps 6 pt captions legible where
/// bilinear interpolation does not. Pixel centres are at half-integers. Returns `None` outside.
#[inline]
pub fn sample_bicubic(image: &GrayImage, x: f32, y: f32) -> Option<u8> {
    let (width, height) = (image.width() as usize, image.height() as usize);
    // The 4 by 4 neighbourhood starts one pixel before the nearest preceding pixel centre.
    let (x, y) = (x - 1.5, y - 1.5);
    if !(0.0..width as f32 - 3.0).contains(&x) || !(0.0..height as f32 - 3.0).contains(&y) {
        return None;
    }
    let (left, top) = (x as i32, y as i32);
    let mut columns = [0.0_f32; 4];
    let mut row_start = top as usize * width + left as usize;
    for weight in compute_weights(y - top as f32) {
        let row = &image.as_raw()[row_start..row_start + 4];
        for (column, &value) in columns.iter_mut().zip(row) {
            *column += weight * f32::from(value);
        }
        row_start += width;
    }
    let weights = compute_weights(x - left as f32);
    let products = columns
        .iter()
        .zip(weights)
        .map(|(column, weight)| column * weight);
    Some((products.sum::<f32>() + 0.5) as u8)
}

fn compute_weights(t: f32) -> [f32; 4] {
    const CUBIC: [f32; 4] = [-0.5, 1.5, -1.5, 0.5];
    const QUADRATIC: [f32; 4] = [1.0, -2.5, 2.0, -0.5];
    const LINEAR: [f32; 4] = [-0.5, 0.0, 0.5, 0.0];
    const CONSTANT: [f32; 4] = [0.0, 1.0, 0.0, 0.0];
    std::array::from_fn(|tap| {
        ((CUBIC[tap] * t + QUADRATIC[tap]) * t + LINEAR[tap]) * t + CONSTANT[tap]
    })
}
