genera:
  Pinus:
    habit: {branch_count: 2, branch_length: 250, branch_angle: 40, twig_count: 0, cone_size: 105, cone_count: 2}
    fruit: {scale_form: shield, width_ratio: 0.66, taper: 0.5, row_count: 8, color: "#96785a"}
    flower: {color: "#e3c85c", width_ratio: 0.5}
species:
  Abies alba:
    habit: {cone_size: 200, branch_angle: 58, bark_color: "#a5a29a"}
    leaf: {color: "#3d7044", length: 35, width: 5.2, spacing: 7, rank_count: 2, angle: 76, shoot_color: "#96886a"}
    fruit: {width_ratio: 0.33, taper: 0.05, row_count: 15, bract_length: 0.7, color: "#96804e"}
  Larix decidua:
    habit: {branch_count: 4, is_opposite: false, twig_count: 0, cone_size: 72, cone_count: 3}
    leaf: {color: "#86b552", length: 52, width: 1.5, spacing: 44, angle: 62, shoot_color: "#c2a468"}
    fruit: {width_ratio: 0.7, row_count: 7, color: "#a5784c"}
  Picea abies:
    habit: {cone_size: 250, bark_color: "#8a5c42"}
    leaf: {color: "#467a42", length: 27, width: 3, spacing: 8, angle: 52, shoot_color: "#b5783f"}
    fruit: {width_ratio: 0.27, row_count: 17, scale_form: pointed, color: "#b07c48"}
  Pinus cembra:
    habit: {crown: oval, cone_size: 125, cone_count: 1}
    leaf: {color: "#548568", length: 118, width: 1.6, spacing: 20, angle: 36, shoot_color: "#a5683a"}
    fruit: {width_ratio: 0.78, taper: 0.12, row_count: 7, scale_form: rounded, color: "#7d6478", seed_wing: none}
  Pinus mugo subsp. mugo:
    habit: {crown: mat, cone_size: 85}
    leaf: {color: "#3f7040", length: 76, spacing: 10, angle: 36, curve: 14, shoot_color: "#6a5644"}
    fruit: {width_ratio: 0.8, taper: 0.3, row_count: 7, color: "#85603f"}
  Pinus mugo subsp. uncinata:
    habit: {crown: conical, bark_color: "#54483f"}
    leaf: {color: "#3f7040", length: 80, spacing: 10, angle: 36, curve: 10, shoot_color: "#6a5644"}
    fruit: {scale_form: hooked, color: "#85603f"}
  Pinus sylvestris:
    habit: {crown: umbrella, bark_color: "#c9783f"}
    leaf: {color: "#6a9888", length: 102, spacing: 16, angle: 48, curve: -12}
    fruit: {width_ratio: 0.58, color: "#96856a"}
  Pseudotsuga menziesii:
    habit: {cone_size: 160}
    leaf: {color: "#54894e", length: 42, width: 3.6, spacing: 9, rank_count: 3, angle: 60}
    fruit: {width_ratio: 0.42, row_count: 8, bract_length: 0.85, bract_prong_count: 3}
