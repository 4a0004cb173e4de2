id: 690
scientific_name: Senecio viscosus
author: L.
synonyms: []
common_names:
  de: Klebriges Greiskraut
  de_ch: Klebriges Greiskraut
  en: Sticky Groundsel
levels: [SILVER]
height_cm: [15, 50]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Führt in allen Teilen giftige Pyrrolizidinalkaloide.
  en: Carries poisonous pyrrolizidine alkaloids in every part.
key_features:
  - organ: habit
    de: Ganze Pflanze drüsig klebrig, unangenehm riechend
    en: Whole plant sticky with glands, unpleasant-smelling
  - organ: flower
    de: Kurze gelbe Zungen, meist zurückgerollt
    en: Short yellow rays, usually rolled back
morphology:
  de: >-
    Dichte Drüsenhaare machen die graugrüne, sparrig verzweigte Pflanze klebrig. Die Blätter sind
    tief fiederspaltig mit buchtig gezähnten Abschnitten und kaum geöhrt. Die eiförmigen, etwa
    1 cm breiten Köpfchen haben rund 13 kurze, bald eingerollte Zungen und lockere Außenhüllblätter
    von fast halber Hüllenlänge. Die Früchte sind kahl.
  en: >-
    Dense glandular hairs make this grey-green, widely branched plant sticky. The leaves are deeply
    cut into wavy-toothed segments and are scarcely eared. The ovoid heads, about 1 cm wide, have
    some 13 short rays that soon roll back, and loose outer bracts almost half as long as the
    involucre. The fruits are hairless.
facts:
  de: >-
    Staub, Sand und die eigenen Flugfrüchte bleiben an ihm hängen, sodass es stets schmutzig aussieht.
    Von natürlichen Silikatschutthalden ist es auf Bahnschotter und Kiesplätze übergesiedelt.
    Viscosus heißt klebrig.
  en: >-
    Dust, sand and its own plumed fruits stick to it, so that it always looks grubby. From natural
    siliceous screes it has moved on to railway ballast and gravel yards. Viscosus means sticky.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [glandular]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [glandular]
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [ruderal, scree]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [acidic, neutral]
  light: [sun]
