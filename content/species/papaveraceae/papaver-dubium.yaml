id: 506
scientific_name: Papaver dubium
author: L.
synonyms: []
common_names:
  de: Saat-Mohn
  de_ch: Saat-Mohn
  en: Long-headed Poppy
levels: [SILVER]
height_cm: [30, 60]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I/A
  de: I
is_toxic: true
warning:
  de: Der alkaloidhaltige Milchsaft macht die Pflanze schwach giftig.
  en: Its alkaloid-bearing latex makes the plant mildly poisonous.
key_features:
  - organ: fruit
    de: Frucht kahl, keulenförmig, mindestens doppelt so lang wie breit
    en: Fruit hairless, club-shaped, at least twice as long as wide
  - organ: stem
    de: Blütenstiele oben anliegend behaart
    en: Flower stalks with appressed hairs above
morphology:
  de: >-
    Der Stängel ist unten abstehend, an den langen Blütenstielen aber anliegend behaart. Die etwas
    bläulichen Blätter sind ein- bis zweifach fiederteilig. Die vier Kronblätter sind heller und
    mehr orangerot als beim Klatsch-Mohn und meist ungefleckt. Die schlanke, kahle Kapsel verschmälert
    sich allmählich zum Stiel und trägt fünf bis neun Narbenstrahlen.
  en: >-
    The stem has spreading hairs below but appressed ones on the long flower stalks. The slightly
    bluish leaves are once or twice pinnately cut. The four petals are paler and more orange-red
    than in Common Poppy, and usually unblotched. The slender, hairless capsule tapers gradually
    into its stalk and has five to nine stigma rays.
facts:
  de: >-
    Er bevorzugt leichtere, trockenere Böden als der Klatsch-Mohn und steht oft auf Bahnschotter
    und Sandäckern. Bei der Unterart lecoqii färbt sich der Milchsaft an der Luft gelb.
  en: >-
    It prefers lighter, drier soils than Common Poppy and often stands on railway ballast and
    in sandy fields. In subspecies lecoqii the latex turns yellow on exposure to air.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [red, orange]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [over_40_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [blue_green, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed, bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, acidic]
  light: [sun]
